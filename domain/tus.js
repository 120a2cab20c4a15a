/** What both ends of a resumable upload agree on: tus 1.0, with creation and termination. */
export const TUS = {
  route: '/admin/uploads',
  version: '1.0.0',
  partType: 'application/offset+octet-stream',
};
