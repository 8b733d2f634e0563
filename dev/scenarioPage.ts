import { STAND_INS } from './standIn/feeds';
import { FAULTS, type Scenario, ScenarioSchema } from './standIn/scenario';
import { escapeXml } from './standIn/xml';

function control(name: string, value: string): string {
  if (!(name in STAND_INS)) {
    return `<input name="${name}" value="${escapeXml(value)}">`;
  }
  const options = ['', ...FAULTS].map(
    (fault) => `<option${fault === value ? ' selected' : ''}>${fault}</option>`,
  );
  return `<select name="${name}">${options.join('')}</select>`;
}

/** A form for changing the scenario while the app runs. */
export function scenarioPage(scenario: Scenario): string {
  const names = Object.keys(ScenarioSchema.entries);
  return `<!DOCTYPE html>
<html lang="en"><meta charset="utf-8"><title>Selge sample data</title>
<style>body { font: 18px system-ui; max-width: 26em; margin: 2em auto } label { display: grid; grid-template-columns: 1fr 1fr; margin: .6em 0 }</style>
<h1>Sample data</h1>
<p>An empty field follows the season. Apply, then refresh in <a href="/">the app</a>.</p>
<form method="post">
${names.map((name) => `<label>${name} ${control(name, String(scenario[name] ?? ''))}</label>`).join('\n')}
<button>Apply</button>
</form></html>`;
}
