import ExcelJS from 'exceljs';
import type { SampleParcel } from './paddies';

/** A parcel list as an office would send it, ready for Import. */
export async function parcelWorkbook(parcels: readonly SampleParcel[]) {
  const workbook = new ExcelJS.Workbook();
  workbook
    .addWorksheet('Parcels')
    .addRows([
      ['code', 'address', 'area_m2', 'latitude', 'longitude', 'polygon'],
      ...parcels.map((row) => [row.code, row.address, row.areaM2, row.lat, row.lng, row.polygonWkt]),
    ]);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
