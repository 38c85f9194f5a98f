import { createContext } from 'react';

/** The tab bar reports the height of its banners in dp, so that no toast covers them. */
export const SetBannerHeightContext = createContext<(height: number) => void>(
  () => {},
);
