import { type OptionName, OPTIONS, readOption } from './options';

/** Submitting the form reloads the preview with its values as query parameters. */
export function PreviewControls() {
  return (
    <form id="controls" onChange={event => event.currentTarget.submit()}>
      {(Object.keys(OPTIONS) as OptionName[]).map(name => (
        <label key={name}>
          {name}
          <select name={name} defaultValue={readOption(name)}>
            {OPTIONS[name].map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </form>
  );
}
