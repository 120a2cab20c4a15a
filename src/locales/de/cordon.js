import shared from '../../../domain/hazmat/phrases/de.js';

export default {
  ...shared,
  recordKind: { cordons: 'Gefahrstoff' },
  conflict: { field: { material: 'Stoff' } },
  cordon: {
    ...shared.cordon,
    title: 'Gefahrstoff',
    lookUp: 'Abstände nach UN-Nummer oder Name',
    number: 'UN-Nummer',
    field: 'UN-Nummer oder Name',
    hint: 'Die UN-Nummer hat vier Ziffern. Sie steht unten auf der orangefarbenen Warntafel.',
    notListed:
      'Nichts gefunden. Versuchen Sie die vierstellige UN-Nummer oder den englischen Namen.',
    ofIncident: 'In diesem Einsatz',
    polymerizes: 'Kann polymerisieren',
    isolate: 'Absperren',
    protect: 'Schützen in Zugrichtung',
    protectAround: 'Schützen im Umkreis',
    either: { large: 'Größe des Austritts', night: 'Tageszeit' },
    rules: {
      metric:
        'Groß ist ein Austritt über 208 Liter. Nacht ist von Sonnenuntergang bis Sonnenaufgang.',
      us: 'Groß ist ein Austritt über 55 Gallonen. Nacht ist von Sonnenuntergang bis Sonnenaufgang.',
    },
    ask: { container: 'Behälter', material: 'Genaue Benennung', inWater: 'Ausgetreten' },
    worstCase: 'Unbekannt: schlimmster Fall',
    page: { wind: 'Wind', inside: 'Wer betroffen ist' },
    insideHint: 'Objekte und Adressen',
    place: 'Austrittsstelle',
    winds: { low: 'Schwach', moderate: 'Mäßig', high: 'Stark' },
    strength: {
      metric: 'Stärke (mäßig sind 10 bis 20 km/h)',
      us: 'Stärke (mäßig sind 6 bis 12 mph)',
    },
    noDirection: 'Richtung unbekannt',
    turnDial: 'Drehen Sie die Windrose, um den Bereich einzugrenzen.',
    windUnknown: 'Wind unbekannt',
    draw: 'In den Einsatz zeichnen',
    saved: 'Bereiche im Einsatz gespeichert',
    needsIncident: 'Die Bereiche werden in einem neuen Einsatz an der Austrittsstelle gespeichert.',
    incidentTitle: 'Gefahrstoffaustritt',
    delete: 'Diese Bereiche löschen',
    deleted: 'Bereiche gelöscht',
  },
  doors: {
    title: 'Adressen',
    noNumbers: 'Keine Hausnummern bekannt',
    asMapped: 'Die nächste Straße zuerst. Häuser, die in den Kartendaten fehlen, fehlen auch hier.',
    none: 'Die Kartendaten haben hier keine Adresse. Es kann trotzdem Häuser geben.',
    partly:
      'Die Liste ist unvollständig: Etwa {{percent}} % des Bereichs liegen außerhalb der Regionen auf diesem Gerät.',
    notHeld: 'Dieses Gerät hat keine Adressen für den Bereich. Laden Sie seine Region herunter.',
  },
};
