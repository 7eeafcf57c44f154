export interface ReportTables {
  reports: {
    id: string;
    projectId: string;
    createdBy: string;
    requestId: string | null;
    projectName: string;
    crop: string | null;
    operatorName: string;
    organisation: string | null;
    periodStart: string;
    periodEnd: string;
    operatorRegNo: string;
    aircraftId: string;
    aircraftFlown: string;
    pesticide: string;
    doseLPerHa: number;
    totalAreaHundredths: number;
    parcelCount: number;
    createdAt: string;
  };
  reportRows: {
    reportId: string;
    position: number;
    completedAt: string;
    code: string;
    address: string | null;
    areaHundredths: number;
    sprayerId: string | null;
    sprayerName: string | null;
    aircraftId: string;
  };
}

export const reportTableNames = ['reports', 'reportRows'] as const;
