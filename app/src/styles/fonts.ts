import Feather from '../assets/fonts/Feather.ttf';
import InterBold from '../assets/fonts/Inter-Bold.ttf';
import InterRegular from '../assets/fonts/Inter-Regular.ttf';
import InterSemiBold from '../assets/fonts/Inter-SemiBold.ttf';

export const FONT_FILES = { Feather, InterRegular, InterSemiBold, InterBold };
