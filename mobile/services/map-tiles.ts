import axios from 'axios';

/** The operator's tile address for the browser map. With none set, or no server, there is no base layer. */
export const readTileUrl = () =>
  axios.get<{ mapTileUrl?: string | null }>('/web-settings.json').then(
    ({ data }) => data.mapTileUrl ?? null,
    () => null,
  );
