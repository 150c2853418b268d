import { expect, test } from 'vitest';
import { createCarrier } from '../../../test/support/carrier';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import { serverForSuite } from '../../../test/support/suite';

const server = await serverForSuite();

test.each([
  ['empty', ''],
  ['cut short', '--edge\r\nContent-Disposition: form-data; name="id"\r\n\r\n12'],
])('an upload whose body arrives %s is a passing fault', async (_, body) => {
  const { driver } = await createCarrier(server);
  const phone = await openHeadlessPhone(server.url, driver);
  const photo = await phone.photo();
  phone.device.files.upload = async ({ url, headers }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=edge' },
      body,
    });
    return { status: response.status, text: await response.text() };
  };
  await expect(phone.workspace.api.upload(photo)).rejects.toMatchObject({ kind: 'unreachable' });
});
