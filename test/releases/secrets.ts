/** What a frozen release holds in place of each secret. Tests put random ones there. */
export const BLANKS = {
  passwordHash: '{{password hash}}',
  erpKeyHash: '{{ERP key hash}}',
  serverUrl: '{{server address}}',
  refreshToken: '{{refresh token}}',
  refreshHashOf: (driverId: string) => `{{refresh hash of ${driverId}}}`,
};
