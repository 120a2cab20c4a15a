export const STATUS_LOOKS = {
  alerted: { icon: 'notifications', tone: 'warning' },
  onTheWay: { icon: 'navigate', tone: 'water' },
  onScene: { icon: 'flag', tone: 'ready' },
  released: { icon: 'return-down-back', tone: 'muted' },
};
