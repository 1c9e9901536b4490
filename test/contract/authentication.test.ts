import { buildRecord, describeEachBackend } from './backends';

describeEachBackend((openSession) => {
  test('an address has one account, whatever its case', async () => {
    const { email, accountId, signIn } = await openSession();

    expect(await signIn(email.toUpperCase())).toMatchObject({ accountId });
  });

  test('a malformed address is refused', async () => {
    const { api } = await openSession();

    await expect(api.requestCode('grower')).rejects.toMatchObject({
      status: 422,
      code: 'invalidRequest',
    });
  });

  test('a code works once', async () => {
    const { api, email, requestCode } = await openSession();
    const code = await requestCode(email);
    await api.verifyCode(email, code);

    await expect(api.verifyCode(email, code)).rejects.toMatchObject({
      status: 400,
      code: 'expiredCode',
    });
  });

  test('a code expires after five wrong attempts', async () => {
    const { api, email, requestCode } = await openSession();
    const code = await requestCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await expect(api.verifyCode(email, wrongCode)).rejects.toMatchObject({
        status: 400,
        code: 'wrongCode',
      });
    }

    await expect(api.verifyCode(email, code)).rejects.toMatchObject({
      code: 'expiredCode',
    });
  });

  test('deleting a session revokes only its token', async () => {
    const { api, email, token, signIn } = await openSession();
    const otherSession = await signIn(email);

    await api.deleteSession(token);

    await expect(api.pullRecords(token)).rejects.toMatchObject({
      status: 401,
    });
    await expect(api.pullRecords(otherSession.token)).resolves.toMatchObject({
      records: [],
    });
  });

  test('deleting an account revokes its tokens and erases its records', async () => {
    const { api, email, token, signIn, pushAndPull } = await openSession();
    await pushAndPull(buildRecord());

    await api.deleteAccount((await signIn(email)).token);

    await expect(api.pullRecords(token)).rejects.toMatchObject({
      status: 401,
    });
    await expect(
      api.pullRecords((await signIn(email)).token),
    ).resolves.toMatchObject({ records: [] });
  });

  test('an account deletion sends a change hint', async () => {
    const { api, token, countHints } = await openSession();

    expect(await countHints(() => api.deleteAccount(token))).toBe(2);
  });

  test('the forecast needs no token', async () => {
    const { api } = await openSession();

    expect(await api.fetchForecast(51.5, -2.6)).toEqual({
      rainNext24hMm: 15,
      maxTempNext24hC: 18,
      minTempNext24hC: 9,
    });
  });
});
