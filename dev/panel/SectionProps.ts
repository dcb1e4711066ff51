export interface SectionProps {
  getDeviceWindow(): Window | null;
}
