/** Each concept's pages by heading, as `[who, what]` steps. */
// prettier-ignore
export const CONCEPTS = {
  'High-rise fire': {
    'On arrival': [
      ['Commander', 'Read the fire alarm panel, and take the keys and the plans from the key safe.'],
      ['Engine 1', 'Take control of the firefighters’ lift. Set up the bridgehead two floors below the fire.'],
      ['Engine 2', 'Feed the dry riser from the nearest hydrant, and check that its outlets are shut.'],
      ['Ladder', 'Stand clear of falling glass. Watch the façade for fire spreading upward.'],
    ],
    'Attack and evacuation': [
      ['Bridgehead', 'Log each breathing apparatus team. Keep a rescue team ready at all times.'],
      ['Attack team', 'Hang a smoke curtain before opening the door of the flat.'],
      ['Stair team', 'Keep one staircase free of smoke. Search it up to the roof every ten minutes.'],
      ['Lobby', 'Count the residents who come down, and send them to the assembly point.'],
    ],
  },
  'Hazardous materials': {
    'First measures': [
      ['All', 'Approach from upwind. Stop at least 50 m away, and read the placards with binoculars.'],
      ['Commander', 'Mark the danger area on the map, and ask for the hazmat unit.'],
      ['Engine 1', 'Rescue people in breathing apparatus. Keep every source of ignition away.'],
      ['Engine 2', 'Set up emergency decontamination at the edge of the danger area. Cover the drains.'],
    ],
    'Substances in town': [
      ['UN 1005', 'Ammonia, at the ice rink and the cold store. Knock the vapour down with water spray.'],
      ['UN 1017', 'Chlorine, at the public baths. Heavier than air: clear cellars and pits downwind.'],
      ['UN 1203', 'Petrol, at the filling station. Cover a spill with foam.'],
      ['UN 1263', 'Paint and thinners, at the paint factory. Hold the run-off back.'],
    ],
  },
  'River flooding': {
    'Alert levels': [
      ['Level 1', 'Read the gauge every hour. Close the riverside paths.'],
      ['Level 2', 'Staff the station. Fill sandbags at the recycling yard.'],
      ['Level 3', 'Walk the dykes in pairs, with life jackets. Report seepage at once.'],
      ['Level 4', 'Evacuate the low streets, beginning with the care home and the nursery.'],
    ],
    'Order of pumping': [
      ['First', 'The waterworks, the substation and the hospital.'],
      ['Second', 'Cellars with heating oil tanks, and the underpasses.'],
      ['Last', 'Private cellars, once the groundwater falls.'],
    ],
  },
  'Mass casualty incident': {
    'First crew': [
      ['Commander', 'Report the place, the hazards, the way in and the number of casualties.'],
      ['Engine 1', 'Begin triage. Stop only for severe bleeding and blocked airways.'],
      ['Engine 2', 'Mark a one-way loop for ambulances, and keep it free.'],
    ],
    Sectors: [
      ['Rescue', 'Brings casualties out of the danger area to the collection point.'],
      ['Treatment', 'Sets up in the market hall or the school gymnasium.'],
      ['Transport', 'Logs each patient’s tag and hospital.'],
      ['Staging', 'Holds arriving vehicles at the bus depot until they are called.'],
    ],
  },
  'Water relay over long distances': {
    Planning: [
      ['Commander', 'Choose the source: a pillar hydrant on a main, a cistern or the river.'],
      ['Hose unit', 'Lay the line along one side of the road, with ramps at each crossing.'],
      ['Pumps', 'Keep at least 1.5 bar at each inlet. Open and close valves slowly.'],
      ['Reserve', 'Leave one spare hose every 100 m, and a spare pump at the source.'],
    ],
  },
};
