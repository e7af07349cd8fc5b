import { suggestRoomName } from './roomNames';

const buildRoom = (name) => ({ kind: 'room', name: { en: name } });

test('the first room is number 1, whatever the number of staff members', () => {
  const staffMember = { kind: 'staff', name: { en: 'Sara' } };

  expect(suggestRoomName([staffMember])).toEqual({ ar: 'غرفة 1', en: 'Room 1' });
});

test('after a removal, the suggestion does not repeat a name', () => {
  expect(suggestRoomName([buildRoom('Room 1'), buildRoom('Room 3')]).en).toBe('Room 4');
});
