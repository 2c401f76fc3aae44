export const TEST_PASSWORD = 'woodland-4B';

export const TEST_LOGINS = {
  /** Owns 4B and Forest Club, and co-teaches 5A. */
  owner: { email: 'h.hartley@school.example', displayName: 'Hannah Hartley' },
  /** Owns 5A, and co-teaches 4B. */
  coteacher: { email: 'd.okafor@school.example', displayName: 'Mr Okafor' },
};
