import type { OwnResource } from '@/api/generated';

function buildRoomName(number: number) {
  return { ar: `غرفة ${number}`, en: `Room ${number}` };
}

/** Returns "Room n" in both languages, with the lowest unused n above the number of rooms. */
export function suggestRoomName(resources: OwnResource[]) {
  const rooms = resources.filter((resource) => resource.kind === 'room');
  const usedNames = new Set(rooms.flatMap((room) => [room.name.ar, room.name.en]));
  const isUsed = (number: number) =>
    Object.values(buildRoomName(number)).some((name) => usedNames.has(name));
  let number = rooms.length + 1;
  while (isUsed(number)) number += 1;
  return buildRoomName(number);
}
