export default {
  search: {
    title: 'Search',
    hint: 'Address, object, hydrant',
    results: 'Results',
    recent: 'Recent searches',
    clearRecent: 'Clear recent searches',
    noResults: 'No results – try a shorter term',
    searching: 'Searching…',
    introTitle: 'Find a place',
    intro:
      'Type an address, an object’s name, a hydrant’s number, or coordinates (decimal, degrees, UTM, MGRS).',
    noAddresses: 'No addresses on this device. They come with an offline region.',
    unknownNumber: 'No. {{number}} not found – showing the street',
    coordinates: 'Coordinates',
  },
};
