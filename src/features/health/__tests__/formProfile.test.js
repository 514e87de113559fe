import { buildProfile } from '../../../../test/builders';
import { renderDiary, renderVitals, submitFields } from '../../../../test/healthActions';
import { pressButton, runAndSettle, selectOption } from '../../../../test/renderApp';
import { profilesApi } from '../../profiles/profiles.api';

const profiles = [buildProfile(), buildProfile({ id: 'dad', name: 'Dad' })];

function setActiveProfile(app, profileId) {
  return runAndSettle(() => app.callEndpoint(profilesApi.endpoints.setActiveProfile, profileId));
}

describe('when the active profile changes beneath an open form', () => {
  it('saves the reading for the profile that the form was opened for', async () => {
    const app = await renderVitals({ profiles });
    await pressButton('Add reading');
    await setActiveProfile(app, 'dad');

    await submitFields({ Systolic: '120', Diastolic: '80' });

    expect((await app.readRecords()).vitalReadings).toMatchObject([{ profileId: 'sam' }]);
  });

  it('saves the diary entry for the profile that the form was opened for', async () => {
    const app = await renderDiary({ profiles });
    await pressButton('Add diary entry');
    await setActiveProfile(app, 'dad');

    await selectOption('Good');
    await pressButton('Save');

    expect((await app.readRecords()).symptomEntries).toMatchObject([{ profileId: 'sam' }]);
  });
});
