import Typography from '../../components/common/core/Typography';
import NoticeStrip from '../../components/common/NoticeStrip';
import NowPlayingBar from '../../components/common/NowPlayingBar';
import OptionGroup from '../../components/common/OptionGroup';
import OptionRow from '../../components/common/OptionRow';
import ScreenFrame from '../../components/common/ScreenFrame';
import Section from '../../components/common/Section';
import MethodChoices from '../../components/feature/settings/MethodChoices';
import StorageList from '../../components/feature/settings/StorageList';
import {PRIVACY_NOTE, PURCHASES_UNAVAILABLE} from '../../constants/messages';
import {useEntitlement, usePurchases} from '../../hooks/useEntitlement';
import {useSettings} from '../../hooks/useSettings';
import {useNowPlayingSource} from '../../hooks/useTransport';
import {ScreenId} from '../../navigator/config/screenIds';

const SettingsScreen = ({navigation}) => {
  const {lyricsLookupEnabled, isLookupAvailable, appVersion, update} =
    useSettings();
  const {isPro, canPurchase} = useEntitlement();
  const {restore, isRestoring} = usePurchases();
  const nowPlaying = useNowPlayingSource();
  const openProject = projectId =>
    navigation.navigate(ScreenId.PROJECT, {projectId});

  return (
    <ScreenFrame
      title="Settings"
      bottomBar={
        nowPlaying && <NowPlayingBar source={nowPlaying} onOpen={openProject} />
      }>
      <Section title="Lyrics">
        <OptionGroup>
          <OptionRow
            role="switch"
            title="Online lyrics lookup"
            detail={
              isLookupAvailable
                ? 'Sends only title, artist and length. Never audio.'
                : 'Not available in this version of Unsung.'
            }
            isChecked={lyricsLookupEnabled && isLookupAvailable}
            isDisabled={!isLookupAvailable}
            onPress={() => update({lyricsLookupEnabled: !lyricsLookupEnabled})}
          />
        </OptionGroup>
      </Section>
      <MethodChoices />
      <Section title="Storage">
        <StorageList />
      </Section>
      <Section title="Privacy">
        <NoticeStrip
          role="note"
          glyph="shield"
          color="fern"
          message={PRIVACY_NOTE}
        />
      </Section>
      <Section title="Purchases">
        <OptionGroup>
          <OptionRow
            title="Restore purchases"
            detail={canPurchase ? isPro && 'Pro active' : PURCHASES_UNAVAILABLE}
            isDisabled={!canPurchase}
            isBusy={isRestoring}
            onPress={restore}
          />
        </OptionGroup>
      </Section>
      <Section title="About">
        <OptionGroup>
          <OptionRow
            title="Credits and licences"
            onPress={() => navigation.navigate(ScreenId.CREDITS)}
          />
        </OptionGroup>
      </Section>
      <Typography
        variant="meta"
        color="inkSoft"
        isCentered>{`Unsung ${appVersion}`}</Typography>
    </ScreenFrame>
  );
};

export default SettingsScreen;
