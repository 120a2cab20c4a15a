export default {
  errors: {
    file_empty: 'The file is empty',
    file_too_large: 'The file is too large. The limit is 100 MB.',
    unsupported_type: 'File type not supported',
  },
};
