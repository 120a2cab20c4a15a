export default {
  errors: {
    file_empty: 'Die Datei ist leer',
    file_too_large: 'Die Datei ist zu groß. Erlaubt sind 100 MB.',
    unsupported_type: 'Dateityp wird nicht unterstützt',
  },
};
