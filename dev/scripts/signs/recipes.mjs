// What taktische-zeichen-core composes each sign from, in its own German terms (DV 102).
const of = (grundzeichen, organisation) => (parts) => ({ grundzeichen, organisation, ...parts });

const truck = of('kraftfahrzeug-landgebunden', 'feuerwehr');
const offRoadTruck = of('kraftfahrzeug-gelaendegaengig', 'feuerwehr');
const unit = (einheit, fachaufgabe, organisation = 'feuerwehr') =>
  of('taktische-formation', organisation)({ einheit, fachaufgabe });
const hazard = of('gefahr');
const site = of('stelle', 'fuehrung');
const post = of('befehlsstelle', 'fuehrung');
const leader = (parts) => of('person', 'feuerwehr')({ funktion: 'fuehrungskraft', ...parts });

const RED = '#fa321e';
const BLUE = '#1565c0';
const MEDICAL = 'hilfsorganisation';

export const RECIPES = {
  engine: offRoadTruck({ fachaufgabe: 'brandbekaempfung' }),
  ladder: truck({ symbol: 'drehleiter' }),
  tanker: offRoadTruck({ symbol: 'wasser' }),
  ambulance: truck({ organisation: MEDICAL, fachaufgabe: 'rettungswesen' }),
  'rescue-truck': offRoadTruck({ fachaufgabe: 'technische-hilfeleistung' }),
  'hazmat-truck': truck({ fachaufgabe: 'abc' }),
  'command-car': truck({ organisation: 'fuehrung', fachaufgabe: 'fuehrung' }),
  'doctor-car': truck({ organisation: MEDICAL, fachaufgabe: 'aerztliche-versorgung' }),
  'police-car': truck({ organisation: 'polizei' }),
  'supply-truck': truck({ fachaufgabe: 'logistik' }),
  boat: of('wasserfahrzeug', 'feuerwehr')(),
  helicopter: of('hubschrauber', MEDICAL)(),

  'fire-team': unit('trupp', 'brandbekaempfung'),
  'fire-squad': unit('staffel', 'brandbekaempfung'),
  'fire-group': unit('gruppe', 'brandbekaempfung'),
  'fire-platoon': unit('zug', 'brandbekaempfung'),
  'rescue-group': unit('gruppe', 'technische-hilfeleistung'),
  'hazmat-group': unit('gruppe', 'abc'),
  'survey-team': unit('trupp', 'messen'),
  'decon-group': unit('gruppe', 'dekontamination'),
  'medical-group': unit('gruppe', 'rettungswesen', MEDICAL),
  'water-rescue': unit('gruppe', 'wasserrettung', MEDICAL),
  'rope-rescue': unit('gruppe', 'hoehenrettung'),
  'dog-team': unit('trupp', 'rettungshunde', MEDICAL),

  'fire-small': { symbol: 'entstehungsbrand', farbe: RED },
  'fire-medium': { symbol: 'fortentwickelter-brand', farbe: RED },
  'fire-large': { symbol: 'vollbrand', farbe: RED },
  danger: hazard({ text: '!' }),
  explosion: hazard({ text: 'Ex' }),
  hazmat: hazard({ symbol: 'abc' }),
  gas: hazard({ text: 'Gas' }),
  electricity: hazard({ symbol: 'elektrizitaet' }),
  flooding: hazard({ symbol: 'wasser', farbe: BLUE }),
  collapse: { symbol: 'zerstoert' },
  'road-blocked': { symbol: 'blockiert' },
  'person-injured': { symbol: 'person-verletzt' },
  'person-missing': { symbol: 'person-vermisst' },
  'person-trapped': { symbol: 'person-verschuettet' },
  'person-rescued': { symbol: 'person-gerettet' },
  'person-dead': { symbol: 'person-tot' },

  'command-post': post({ fachaufgabe: 'fuehrung' }),
  'sector-post': post(),
  commander: leader({ organisation: 'fuehrung' }),
  'platoon-leader': leader({ einheit: 'zug' }),
  'group-leader': leader({ einheit: 'gruppe' }),
  'staging-area': site({ symbol: 'fahrzeug' }),
  triage: site({ organisation: MEDICAL, symbol: 'sichten' }),
  treatment: site({ organisation: MEDICAL, fachaufgabe: 'aerztliche-versorgung' }),
  'assembly-point': site({ symbol: 'sammeln' }),
  'landing-site': site({ symbol: 'hubschrauber' }),
  'decon-site': site({ organisation: 'feuerwehr', fachaufgabe: 'dekontamination' }),
  catering: site({ symbol: 'verpflegung' }),

  'water-source': { symbol: 'wasser', farbe: BLUE },
  'water-point': site({ organisation: 'feuerwehr', symbol: 'wasser' }),
  pump: { symbol: 'pumpe', farbe: BLUE },
  'pump-trailer': of('anhaenger', 'feuerwehr')({ fachaufgabe: 'pumpen' }),
  'hose-truck': offRoadTruck({ fachaufgabe: 'wasserversorgung' }),
  'water-tank': of('abrollbehaelter', 'feuerwehr')({ symbol: 'wasser' }),
  'water-group': unit('gruppe', 'wasserversorgung'),
  'drinking-water': site({ symbol: 'trinkwasser' }),

  unknown: site({ organisation: MEDICAL, text: '?' }),
};
