// React watches an input's own `value`, so typing is imitated through the prototype's.
function type(input, text) {
  Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(input, text);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

function fillIn({ login, password }) {
  const inputs = [...document.querySelectorAll('#root input')];
  const at = inputs.findIndex((input) => input.type === 'password');
  if (at > 0) type(inputs[at - 1], login);
  if (at >= 0) type(inputs[at], password);
}

export function Logins({ logins = [] }) {
  return (
    <fieldset className="logins">
      <legend>Demo logins (click to fill in)</legend>
      {logins.map((account) => (
        <button key={account.login} title={account.role} onClick={() => fillIn(account)}>
          <span>{account.login}</span>
          <code>{account.password}</code>
        </button>
      ))}
    </fieldset>
  );
}
