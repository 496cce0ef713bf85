import { parseSearchTerms } from '../search';

test.each(['555-0142', '٥٥٥٠١٤٢', '۵۵۵۰۱۴۲', '५५५ ०१४२', '５５５０１４２'])(
  'the query %s searches for the digits 5550142',
  (query) => {
    expect(parseSearchTerms(query)).toEqual(['5550142']);
  },
);
