/** The fake device's three nearest restaurants. The first is at 34.07666, -118.39757. */
const FIELDS_BY_PROVIDER_ID = {
  'sample-3101-1276-19': { name: 'Tenoch', address: '48 Front St' },
  'sample-3101-1275-38': { name: 'Tatte', address: '2 Pier Ave' },
  'sample-3101-1275-47': { name: 'Tatte', address: '910 Mill Rd' },
};

/** Makes `backend` list one Tenoch and two branches of Tatte, unlike any generated name. */
export function addNamedRestaurants(backend) {
  for (const [providerId, fields] of Object.entries(FIELDS_BY_PROVIDER_ID)) {
    backend.overrideRestaurant(providerId, fields);
  }
}
