import regularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiboldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import boldUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import heavyUrl from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';

const URLS_BY_WEIGHT = { 400: regularUrl, 600: semiboldUrl, 700: boldUrl, 800: heavyUrl };

/** Loads the faces that a phone build embeds. */
export async function loadFonts(): Promise<void> {
    const faces = Object.entries(URLS_BY_WEIGHT).map(
        ([weight, url]) => new FontFace('Inter', `url("${url}")`, { weight }),
    );
    for (const face of await Promise.all(faces.map((face) => face.load())))
        document.fonts.add(face);
}
