import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { isArticleLocked } from '../../domain/articles/isArticleLocked';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsVip } from '../../redux/slices/deviceSlice';
import type { ArticleSummary } from '../../types/article';

/**
 * Returns a function that opens an article. A locked essay opens the paywall
 * instead, and then the essay if the user returns with VIP.
 */
export const useArticleOpener = (selectDetail: (id: string) => void) => {
  const navigation = useNavigation();
  const isVip = useAppSelector(selectIsVip);
  const pendingIdRef = useRef<string | null>(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const pendingId = pendingIdRef.current;
        pendingIdRef.current = null;
        if (pendingId !== null && isVip) {
          selectDetail(pendingId);
        }
      }),
    [isVip, navigation, selectDetail],
  );

  return useCallback(
    (article: ArticleSummary) => {
      Keyboard.dismiss();
      if (isArticleLocked(article, isVip)) {
        pendingIdRef.current = article.id;
        navigation.navigate('Paywall', { limit: 'essays' });
      } else {
        selectDetail(article.id);
      }
    },
    [isVip, navigation, selectDetail],
  );
};
