import {useState} from 'react';
import {View} from 'react-native';
import GlyphDisc from '../../components/common/core/GlyphDisc';
import PillButton from '../../components/common/core/PillButton';
import Typography from '../../components/common/core/Typography';
import ListRow from '../../components/common/ListRow';
import NoticeStrip from '../../components/common/NoticeStrip';
import RetryNotice from '../../components/common/RetryNotice';
import ScreenFrame from '../../components/common/ScreenFrame';
import OfferList from '../../components/feature/pro/OfferList';
import PerkList from '../../components/feature/pro/PerkList';
import {PLAN_TEXTS, PURCHASES_UNAVAILABLE} from '../../constants/messages';
import {
  useEntitlement,
  useOffers,
  usePurchases,
} from '../../hooks/useEntitlement';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {formatDate} from '../../utils/clockText';
import styles from './Pro.style';

const ProScreen = ({navigation, route}) => {
  const {isPro, canPurchase, expiresAt} = useEntitlement();
  const {offers, hasFailed, retry} = useOffers();
  const {buy, isBuying, restore, isRestoring} = usePurchases(() => {
    if (route.params?.returnsAfterPurchase && navigation.isFocused()) {
      navigation.goBack();
    }
  });
  // There the plans come first, so that both show without scrolling.
  const isShortScreen = useIsShortScreen();
  const [productType, setProductType] = useState('lifetime');
  const offer =
    offers?.find(item => item.productType === productType) ?? offers?.[0];

  const renderPlans = () => {
    if (isPro) {
      return (
        <ListRow
          leading={
            <GlyphDisc glyph="check" size={50} color="fern" fill="slabRaised" />
          }
          title="Pro active"
          detail={
            expiresAt
              ? `Monthly, paid until ${formatDate(expiresAt)}`
              : 'Lifetime'
          }
        />
      );
    }
    if (!canPurchase) {
      return <NoticeStrip glyph="info" message={PURCHASES_UNAVAILABLE} />;
    }
    return hasFailed ? (
      <RetryNotice
        message="Couldn't load prices from the store."
        onRetry={retry}
      />
    ) : (
      <OfferList
        offers={offers}
        selectedOffer={offer}
        onSelect={setProductType}
      />
    );
  };

  return (
    <ScreenFrame
      title="Pro"
      action={
        canPurchase &&
        !isPro && (
          <PillButton
            kind="link"
            title="Restore"
            isBusy={isRestoring}
            onPress={restore}
          />
        )
      }
      footer={
        offer &&
        !isPro && (
          <>
            <Typography variant="meta" color="inkSoft" isCentered>
              {PLAN_TEXTS[offer.productType].terms}
            </Typography>
            <PillButton
              title={`Buy for ${offer.price}`}
              isBusy={isBuying}
              onPress={() => buy(offer.productType)}
            />
          </>
        )
      }>
      <View style={styles.hero}>
        <GlyphDisc
          glyph="crown"
          size={72}
          glyphSize={40}
          color="inkDark"
          fill="amber"
        />
        <Typography role="heading" variant="hero" color="inkWarm">
          {isPro ? 'Thank you' : 'Go Pro'}
        </Typography>
        <Typography color="inkSoft">Better exports, no ads</Typography>
      </View>
      {isShortScreen && renderPlans()}
      <PerkList />
      {!isShortScreen && renderPlans()}
    </ScreenFrame>
  );
};

export default ProScreen;
