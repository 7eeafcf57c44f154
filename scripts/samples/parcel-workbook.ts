import ExcelJS from 'exceljs';
import type { SampleParcel } from './paddies';
import type { SeasonParcel } from './season';

const headings: Record<keyof SeasonParcel, string> = {
  code: 'code',
  address: 'address',
  areaM2: 'area_m2',
  lat: 'latitude',
  lng: 'longitude',
  polygonWkt: 'polygon',
  grower: 'grower',
  growerPhone: 'phone',
  caution: 'caution',
};

/** A parcel list as an office would send it, ready for Import. It has the columns that its parcels have. */
export async function parcelWorkbook(parcels: readonly SampleParcel[]) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Parcels');
  sheet.columns = Object.entries(headings)
    .filter(([key]) => parcels.some((parcel) => key in parcel))
    .map(([key, header]) => ({ key, header }));
  sheet.addRows([...parcels]);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
