export const APP_ID = 'org.landplot.measurement';
