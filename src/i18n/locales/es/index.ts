import core from './core.json';
import dialer from './dialer.json';
import { mergeTranslations } from '../../mergeTranslations';

export default mergeTranslations(core, dialer);
