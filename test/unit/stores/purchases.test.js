import {selectExports, selectIsPro} from '../../../src/stores/selectors.js';
import {setEntitlement} from '../../../src/stores/slices/entitlement/index.js';
import {setOnline} from '../../../src/stores/slices/network/index.js';
import {updatePlayback} from '../../../src/stores/slices/playback/index.js';
import {refreshEntitlement} from '../../../src/stores/workflows/entitlement.js';
import {
  createExport,
  deliverExport,
} from '../../../src/stores/workflows/exports.js';
import {isProActive} from '../../../src/utils/entitlementRules.js';
import {openFakeApp} from '../../helpers/fakeApp.js';

const LIFETIME = {
  pro: true,
  productType: 'lifetime',
  expiresAt: null,
  checkedAt: '2027-01-01',
};

const exportInstrumental = ({dispatch, projectId}, quality = 'standard') =>
  dispatch(
    createExport({
      projectId,
      sourceKind: 'instrumental',
      format: 'wav',
      quality,
    }),
  );

describe('a monthly entitlement that expires on the 10th', () => {
  test.each([
    ['is active before then', '2027-01-01', '2027-01-09', true],
    [
      'stays active for 3 days while unchecked',
      '2027-01-01',
      '2027-01-12T23:59Z',
      true,
    ],
    ['ends after those 3 days', '2027-01-01', '2027-01-13', false],
    [
      'ends once the store confirms the lapse',
      '2027-01-11',
      '2027-01-11',
      false,
    ],
  ])('%s', (_, checkedAt, now, expected) => {
    expect(
      isProActive(
        {pro: true, expiresAt: '2027-01-10', checkedAt},
        Date.parse(now),
      ),
    ).toBe(expected);
  });
});

test.each([
  [
    'a failed check keeps',
    () => Promise.reject(new Error('unreachable')),
    true,
  ],
  ['a refund removes', async () => ({pro: false}), false],
])('%s a lifetime purchase', async (_, getEntitlement, expected) => {
  const app = await openFakeApp({billing: {getEntitlement}});
  app.dispatch(setEntitlement(LIFETIME));
  await app.dispatch(refreshEntitlement());
  expect(selectIsPro(app.getState())).toBe(expected);
});

test.each(['high', 'lossless'])(
  'a free user cannot start a %s export',
  async quality => {
    const app = await openFakeApp();
    await expect(exportInstrumental(app, quality)).rejects.toMatchObject({
      code: 'proRequired',
    });
    expect(app.engine.renderExport).not.toHaveBeenCalled();
  },
);

test('an export whose record cannot be stored is removed', async () => {
  const app = await openFakeApp();
  app.storage.setItem.mockRejectedValue(new Error('ENOSPC'));
  await expect(exportInstrumental(app)).rejects.toMatchObject({
    code: 'saveFailed',
  });
  expect(app.engine.deleteExport).toHaveBeenCalledTimes(1);
  expect(selectExports(app.getState(), app.projectId)).toEqual([]);
});

test.each([
  ['for a free user online', () => {}, 1],
  ['for Pro', app => app.dispatch(setEntitlement(LIFETIME)), 0],
  ['offline', app => app.dispatch(setOnline(false)), 0],
  ['during a separation', app => app.startJob(), 0],
  [
    'during a recording',
    app => app.dispatch(updatePlayback({isRecording: true})),
    0,
  ],
])(
  'the interstitial count of an export %s',
  async (_, arrange, expectedCount) => {
    const app = await openFakeApp();
    await arrange(app);
    await app.dispatch(deliverExport(await exportInstrumental(app)));
    expect(app.ads.showInterstitial).toHaveBeenCalledTimes(expectedCount);
    expect(app.files.shareFile).toHaveBeenCalledTimes(1);
  },
);
