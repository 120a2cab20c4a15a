/** The rooms of each floor by an object's type, west side first. "!" marks a special hazard. */
// prettier-ignore
const ROOMS = {
  industry: [
    'Office, Hall A, Hall B, Loading bay, Gatehouse | !Solvent store, Workshop, !Battery charging, Sprinkler room, Boiler room',
    'Canteen, Mezzanine store, Locker room, Dispatch office | Ventilation plant, !Aerosol store, Server room, Archive, Meeting room',
  ],
  school: [
    'Classroom, Classroom, Assembly hall, Staff room, Reception | Gymnasium, Kitchen, First aid, Caretaker, !Boiler room',
    'Classroom, Classroom, Music room, Library | Physics, Laboratory, !Chemistry store, Computer room, Art room',
  ],
  hospital: [
    'Emergency ward, Radiology, Pharmacy, Waiting area, Reception | !Oxygen manifold, Laundry, Kitchen, Standby generator, Boiler room',
    'Ward 1, Ward 2, Nurses’ station, Day room | Intensive care, Treatment room, !Medical gases, Linen store, Ward 3',
  ],
  building: [
    'Great hall, Cloakroom, Office, Post room, Lobby | Kitchen, Store, !Switch room, Lift motor room, Boiler room',
    'Meeting room, Office, Office, Lounge | Archive, Server room, Office, !Cleaning agents, Ventilation plant',
  ],
};

export const roomsOf = (type, floor) =>
  (ROOMS[type] ?? ROOMS.building)[floor]
    .split(' | ')
    .map((side) =>
      side.split(', ').map((name) => ({ name: name.replace('!', ''), hazard: name[0] === '!' })),
    );
