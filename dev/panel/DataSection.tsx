import type {ReactElement} from 'react';
import type {SectionProps} from './SectionProps';

export function DataSection({getDeviceWindow}: SectionProps): ReactElement {
  function loadSampleDistrict(): void {
    getDeviceWindow()?.location.replace('./device.html?sample-district');
  }

  async function eraseData(): Promise<void> {
    if (confirm('Erase all projects and settings of this preview?')) {
      await getDeviceWindow()?.previewControls?.eraseData();
    }
  }

  return (
    <section>
      <h2>Data</h2>
      <div className="button-row">
        <button className="primary" onClick={loadSampleDistrict}>
          Load sample district
        </button>
        <button onClick={eraseData}>Erase all</button>
      </div>
    </section>
  );
}
