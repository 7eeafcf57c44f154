import axios from 'axios';

export interface BaseLayer {
  url: string;
  attribution: string | null;
}

/** The operator's tiles for the browser map. With none set, or no server, there is no base layer. */
export const readBaseLayer = (): Promise<BaseLayer | null> =>
  axios.get<{ mapTileUrl: string | null; tileAttribution: string | null }>('/web-settings.json').then(
    ({ data }) => (data.mapTileUrl ? { url: data.mapTileUrl, attribution: data.tileAttribution } : null),
    () => null,
  );
