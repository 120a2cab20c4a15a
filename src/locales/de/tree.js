export default {
  tree: {
    title: 'Ordnerimport',
    opening: 'Ordner wird geöffnet …',
    reading: '{{done}} von {{total}} Dateien gelesen',
    runningHint: 'Der Import läuft weiter, auch wenn diese Seite geschlossen ist.',
    keptHint: 'Was importiert ist, bleibt und wird nicht doppelt importiert.',
    sending_one: 'Noch {{count}} Datei zu senden',
    sending_other: 'Noch {{count}} Dateien zu senden',
    waiting_one:
      '{{count}} Datei liegt nur auf diesem Gerät und wird gesendet, sobald es online ist.',
    waiting_other:
      '{{count}} Dateien liegen nur auf diesem Gerät und werden gesendet, sobald es online ist.',
    done: 'Der Import ist abgeschlossen.',
    doneBut_one: 'Fertig, aber {{count}} Datei wurde nicht importiert.',
    doneBut_other: 'Fertig, aber {{count}} Dateien wurden nicht importiert.',
    empty: 'Dieser Ordner enthält keine Dateien.',
    count: {
      added: 'Neu',
      replaced: 'Neue Fassung',
      moved: 'Verschoben oder umbenannt',
      unchanged: 'Schon vorhanden',
    },
    section: {
      counts: 'Dokumente',
      refused: 'Nicht importiert ({{number}})',
      gone: 'Nicht mehr im Ordner ({{number}})',
    },
    deleteGone: '{{name}} löschen',
    stop: 'Anhalten',
    resume: 'Fortsetzen',
    giveUp: 'Beenden',
    finish: 'Fertig',
    link: 'Zuordnen',
  },
  planLinks: {
    title: 'Pläne zuordnen',
    unlinked_one: '{{count}} Dokument ohne Objekt',
    unlinked_other: '{{count}} Dokumente ohne Objekt',
    section: {
      doubtful: 'Zur Auswahl ({{number}})',
      sure: 'Sicher erkannt ({{number}})',
      rest: 'Kein Objekt gefunden ({{number}})',
    },
    by: {
      number: 'laut Nummer',
      name: 'laut Name',
      address: 'laut Adresse',
      page: 'laut erster Seite',
      you: 'selbst gewählt',
    },
    candidates_one: '{{count}} mögliches Objekt',
    candidates_other: '{{count}} mögliche Objekte',
    change: 'Anderes Objekt für {{name}} wählen',
    choose: 'Objekt wählen',
    choosePlan: 'Wählen Sie einen Plan, um ihn zuzuordnen',
    likely: 'Mögliche Objekte',
    others: 'Objekte',
    unread_one: '{{count}} Plan ist noch nicht gelesen. Dessen erste Seite kann ein Objekt nennen.',
    unread_other:
      '{{count}} Pläne sind noch nicht gelesen. Deren erste Seiten können Objekte nennen.',
    link_one: '{{count}} Plan zuordnen',
    link_other: '{{count}} Pläne zuordnen',
    linked_one: '{{count}} Plan zugeordnet',
    linked_other: '{{count}} Pläne zugeordnet',
    no: {
      objects: 'Noch keine Objekte',
      objectsHint:
        'Importieren Sie zuerst die Objekte in der Verwaltung und ordnen Sie dann hier die Pläne zu.',
      plans: 'Nichts mehr zuzuordnen',
      plansHint: 'Hier erscheinen Pläne, die zu keinem Objekt gehören.',
    },
    filter: 'Anzeigen',
    all: 'Alle',
    withoutPlan: 'Ohne Plan ({{number}})',
    editPlace: '{{name}} bearbeiten',
  },
  info: {
    action: { importFolder: 'Ordner importieren', linkPlans: 'Pläne den Objekten zuordnen' },
  },
  errors: {
    file_unreadable:
      'Die Datei konnte nicht gelesen werden. Kopieren Sie sie auf dieses Gerät und importieren Sie sie erneut.',
    file_outdated: 'Cordon hat eine neuere Fassung dieser Datei und behält sie',
    path_too_long: 'Der Pfad ist zu lang. Kürzen Sie die Ordnernamen.',
    tree_stopped: 'Der Import wurde angehalten.',
    tree_running: 'Immer nur ein Ordner oder ZIP. Warten Sie, bis der laufende Import fertig ist.',
    tree_too_early:
      'Dieses Gerät kennt noch nicht alle Dokumente. Stellen Sie eine Verbindung her und versuchen Sie es erneut.',
    tree_out_of_reach:
      'Der Import wurde unterbrochen. Tippen Sie auf „Fortsetzen“ und wählen Sie denselben Ordner noch einmal.',
  },
};
