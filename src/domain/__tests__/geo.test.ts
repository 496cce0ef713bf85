import { calculateDistanceM, fitRegion, getDirectionsDestination } from '../geo';

test('London is 344 km from Paris', () => {
  const distanceM = calculateDistanceM(
    { lat: 51.5074, lng: -0.1278 },
    { lat: 48.8566, lng: 2.3522 },
  );

  expect(Math.round(distanceM / 1000)).toBe(344);
});

test('a region across the 180th meridian takes the short way round', () => {
  const region = fitRegion({ lat: -17, lng: 178 }, [{ lat: -17, lng: -179 }]);

  expect(region).toMatchObject({ lng: 179.5, lngDelta: 4.5 });
});

test.each([
  ['12 Elm St', 'Waco', '12 Elm St, Waco'],
  ['12 Elm St, Waco, TX', 'Waco', '12 Elm St, Waco, TX'],
  ['12 Elm St Waco', 'waco', '12 Elm St Waco'],
  ['12 Waco Ave', 'Waco', '12 Waco Ave, Waco'],
  [null, 'Waco', '31.55000, -97.15000'],
])('directions for address=%s and city=%s go to %s', (address, city, expectedDestination) => {
  const pin = { lat: 31.55, lng: -97.15, geocodePrecision: 'exact' } as const;

  expect(getDirectionsDestination({ ...pin, address, city })).toBe(expectedDestination);
});
