import { createContext, use, useEffect, useMemo, useState } from 'react';

import { showErrorToast } from '@/utils/showToast';

import { useAdapters } from './useAdapters';

/** Matches `secantly://join/ABC234`, and the same path under a development address. */
const JOIN_LINK_PATTERN = /\/join\/([\w-]{1,64})\/?(?:[?#]|$)/;

export const JoinLinkContext = createContext(null);

/** Keeps the code of the last join link until a student's screens take it, across signing in. */
export function useJoinLinkListener(role) {
  const { links } = useAdapters();
  const [code, setCode] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const match = url?.match(JOIN_LINK_PATTERN);
      if (match) setCode(match[1].toUpperCase());
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  useEffect(() => {
    if (code && role && role !== 'student') showErrorToast({ code: 'join_needs_student' });
  }, [code, role]);

  return useMemo(() => ({ code, clearCode: () => setCode(null) }), [code]);
}

/** @returns {{ code: string | null, clearCode: () => void }} */
export function useJoinLink() {
  return use(JoinLinkContext);
}
