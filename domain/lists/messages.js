import { Problem } from '../Problem.js';

/** Why a whole file is not imported. */
export const REFUSALS = {
  list_not_utf8: 'This file is not UTF-8 text. Save it as "CSV UTF-8" and try again.',
  list_empty: 'This file has no rows to import. Choose another file.',
  list_open_quote:
    'A quotation mark in line {{line}} is never closed. Close or remove it in the file.',
  list_not_geojson: 'This file is not valid GeoJSON. Export it again.',
  list_damaged: 'This file is damaged or cut off. Export it again.',
  archive_damaged: 'The archive is damaged or cut off. Make it again.',
  archive_locked: 'The archive has a password or an unusual compression. Make a plain ZIP file.',
  archive_too_large: 'The archive is larger than {{limitMb}} MB when unpacked. Split it.',
  xml_too_large:
    'KML and GPX can have up to {{limitMb}} MB. Split the file, or export it as GeoJSON.',
  shapefile_incomplete: 'The archive lacks {{name}}. Zip all files of the shapefile together.',
  shapefile_encoding:
    'The shapefile does not name a known encoding for its text. Export it as UTF-8, with its .cpg file.',
  list_needs_sheet:
    'This file holds several lists: {{sheets}}. Say which sheet or layer to import.',
  list_needs_flow_unit:
    'The flow has no unit (line {{line}}: {{example}}), and gpm is usual where this list lies. Say which unit it is in.',
  list_too_large: 'A list can have up to {{rows}} rows and {{columns}} columns. Split the file.',
  list_missing_column: 'No column found for: {{columns}}.',
  list_needs_projection:
    'The positions are not in degrees (line {{line}}: {{example}}). Name their coordinate system by its EPSG code, or check that no spreadsheet dropped the decimal marks.',
  list_unknown_projection:
    'The coordinate system {{epsg}} is not known. Check the code, or export the file as WGS 84.',
  list_swapped:
    'Latitude and longitude look swapped (line {{line}}: {{example}}). Say whether to swap them.',
};

/** Why one row is skipped. */
export const REASONS = {
  lat_missing: 'Latitude is missing',
  lon_missing: 'Longitude is missing',
  position_missing: 'Position is missing',
  position_unreadable: 'Position is not a number',
  position_mangled: 'Position was mangled by a spreadsheet',
  position_out_of_range: 'Position is out of range',
  position_swapped: 'Latitude and longitude are swapped',
  kind_missing: 'Kind is missing',
  kind_unknown: 'Kind is not known',
  extra_cells: 'Row has more cells than the header',
  text_too_long: 'A text is too long',
  repeated: 'Repeats an earlier row',
};

/** What to look at in rows that are imported all the same. */
export const WARNINGS = {
  far_away: "Far from your organization's regions",
  coarse: 'Positions are heavily rounded',
  columns_disagree: 'Unused position columns are swapped or differ',
  flow_unreadable: 'Flow cannot be read',
  flow_low: 'Flows are too low for l/min',
  diameter_unreadable: 'Diameter cannot be read',
  pressure_unreadable: 'Pressure cannot be read',
  date_unreadable: 'Inspection date cannot be read',
  date_ambiguous: 'Inspection date left out: day or month may come first',
  notes_too_long: 'Remark is too long and is left out',
  status_unknown: 'Status is not a known word',
  phone_unreadable: 'A contact has no number that can be dialled',
  people_unreadable: 'Number of people cannot be read',
  point_far: 'Entrance, key safe or alarm panel is far from its object: position left out',
  name_missing: 'No name: address or position stands in',
};

export const refusal = (code, details = {}) =>
  new Problem(
    code,
    REFUSALS[code].replace(/{{(\w+)}}/g, (_, name) => details[name]),
    details,
  );
