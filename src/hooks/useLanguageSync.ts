import { useEffect } from 'react';
import { changeAccountLanguage } from '../services/accountApi';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import { useCurrentUser } from './useCurrentUser';

/**
 * Copies a chosen language to the account, which emails use. A device that only follows its system
 * language does not overwrite a choice that was made on another device.
 */
export function useLanguageSync(): void {
  const dispatch = useAppDispatch();
  const chosenLanguage = useAppSelector(state => state.settings.language);
  const accountLanguage = useCurrentUser()?.language;
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    if (
      accountLanguage &&
      !isOffline &&
      chosenLanguage !== 'system' &&
      chosenLanguage !== accountLanguage
    ) {
      dispatch(changeAccountLanguage(chosenLanguage)).catch(console.warn);
    }
  }, [dispatch, chosenLanguage, accountLanguage, isOffline]);
}
