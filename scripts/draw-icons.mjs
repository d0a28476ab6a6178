// Redraws the app's icon and splash mark from mobile/assets/mark.svg.
import sharp from 'sharp';

const MARK = 'mobile/assets/mark.svg';

await sharp(MARK).png({ palette: true }).toFile('mobile/assets/mark.png');
await sharp(MARK)
    .extract({ left: 112, top: 112, width: 800, height: 800 })
    .resize(1024)
    .flatten({ background: '#8D1B3D' })
    .png({ palette: true })
    .toFile('mobile/assets/icon.png');
