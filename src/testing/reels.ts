const CREATOR_ID = '00000000-0000-4000-8000-000000000002';
const COMMENTER_ID = '00000000-0000-4000-8000-000000000003';

export function buildReel(id, attributes = {}) {
  return {
    id,
    createdAt: '2027-01-10T09:00:00Z',
    author: { id: CREATOR_ID, name: 'Faisal', avatar: null },
    provider: null,
    media: { id, kind: 'video', url: `https://media.test/${id}`, width: 540, height: 960 },
    caption: `Caption ${id}`,
    commentCount: 0,
    allowedActions: ['report', 'block'],
    ...attributes,
  };
}

export function buildComment(id, attributes = {}) {
  return {
    id,
    createdAt: '2027-01-10T09:00:00Z',
    parentId: null,
    author: { id: COMMENTER_ID, name: 'Lina', avatar: null },
    provider: null,
    body: `Comment ${id}`,
    likeCount: 0,
    dislikeCount: 0,
    vote: null,
    isPinned: false,
    allowedActions: ['report', 'block'],
    ...attributes,
  };
}

export function buildThread(comment, attributes = {}) {
  return {
    id: comment.id,
    comment,
    isDeleted: false,
    replyCount: 0,
    previewReplies: [],
    ...attributes,
  };
}
