import { test as base, expect } from '@playwright/test';

/** Every browser test also fails on a page error, or a request for anything but the app's own files. */
export const test = base.extend({
  isWellBehaved: [
    async ({ context, baseURL }, runTest) => {
      const offences = [];
      context.on('weberror', (error) => offences.push(error.error().message));
      context.on('request', (request) => {
        const isOwnFile =
          request
            .url()
            .replace(/^blob:/, '')
            .startsWith(`${baseURL}/`) && request.method() === 'GET';
        if (!isOwnFile) offences.push(`${request.method()} ${request.url()}`);
      });
      await runTest();
      expect(offences).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
