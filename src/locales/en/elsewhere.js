export default {
  elsewhere: {
    changed: 'Somebody else has changed this too. Saving keeps theirs for review.',
    deleted: 'This has just been deleted. A change that is saved now brings it back.',
    closedTitle: '“{{title}}” is closed',
    closedMessage: 'It was closed on another device ({{time}}) and is no longer on your map.',
    lateWork_one: '{{count}} of your changes reaches it only after that, and is kept with it.',
    lateWork_other: '{{count}} of your changes reach it only after that, and are kept with it.',
    saveIntoClosed: 'Save into the closed incident? It stays closed.',
  },
  conflict: { settled: { current: 'Kept A', copy: 'Kept B', both: 'Kept both' } },
  errors: {
    changed_since:
      'This cannot be taken back, because somebody has changed it since. Change it back by hand.',
    sent_since: 'This has been sent meanwhile, and is on the server. Change it back by hand.',
    unknown_collection:
      'The server does not know this kind of item yet. Ask your administrator to have it updated.',
  },
};
