/** Builds what the browser tests run: the production web app and a debug server. */
import { buildServer } from '../scripts/buildServer';
import { buildWeb } from '../scripts/buildWeb';
import { WEB_DIRECTORY } from '../dev/testServer';

buildServer('dev');
void buildWeb(WEB_DIRECTORY);
