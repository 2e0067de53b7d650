import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useJoinLink } from '@/hooks/useJoinLink';

/** Opens Join class for a waiting link. It must follow the navigator, so that it mounts after it. */
export function JoinLinkHandler() {
  const navigation = useNavigation();
  const { code, clearCode } = useJoinLink();
  useEffect(() => {
    if (!code) return;
    navigation.navigate('JoinClass', { code });
    clearCode();
  }, [code, clearCode, navigation]);
  return null;
}
