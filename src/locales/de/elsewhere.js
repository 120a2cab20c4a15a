export default {
  elsewhere: {
    changed: 'Jemand hat dasselbe geändert. Beim Speichern bleibt das zur Prüfung erhalten.',
    deleted: 'Dieser Eintrag wurde gerade gelöscht. Eine gespeicherte Änderung holt ihn zurück.',
    closedTitle: '„{{title}}“ ist beendet',
    closedMessage:
      'Der Einsatz wurde auf einem anderen Gerät beendet ({{time}}) und ist nicht mehr auf Ihrer Karte.',
    lateWork_one: '{{count}} Ihrer Änderungen kommt erst danach an und bleibt beim Einsatz.',
    lateWork_other: '{{count}} Ihrer Änderungen kommen erst danach an und bleiben beim Einsatz.',
    saveIntoClosed: 'Im beendeten Einsatz speichern? Er bleibt beendet.',
  },
  conflict: {
    settled: {
      current: 'A wurde behalten',
      copy: 'B wurde behalten',
      both: 'Beide wurden behalten',
    },
  },
  errors: {
    changed_since:
      'Das lässt sich nicht zurücknehmen, weil es inzwischen jemand geändert hat. Ändern Sie es von Hand zurück.',
    sent_since:
      'Das wurde inzwischen gesendet und liegt auf dem Server. Ändern Sie es von Hand zurück.',
    unknown_collection:
      'Der Server kennt diese Art von Eintrag noch nicht. Bitten Sie Ihre Administration, ihn aktualisieren zu lassen.',
  },
};
