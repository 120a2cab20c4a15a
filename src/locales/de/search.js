export default {
  search: {
    title: 'Suche',
    hint: 'Adresse, Objekt, Hydrant',
    results: 'Treffer',
    recent: 'Zuletzt gesucht',
    clearRecent: 'Verlauf löschen',
    noResults: 'Keine Treffer – versuchen Sie einen kürzeren Begriff',
    searching: 'Suche läuft…',
    introTitle: 'Einen Ort finden',
    intro:
      'Geben Sie eine Adresse, einen Objektnamen, eine Hydrantennummer oder Koordinaten ein (dezimal, Grad, UTM, UTMREF).',
    noAddresses: 'Keine Adressen auf diesem Gerät. Sie kommen mit einer Offline-Region.',
    unknownNumber: 'Nr. {{number}} nicht gefunden – gezeigt wird die Straße',
    coordinates: 'Koordinaten',
  },
};
