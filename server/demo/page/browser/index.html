<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Concierge demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/demo/page.css" />
    <script type="module" src="/demo/page.js"></script>
  </head>
  <body>
    <header>
      <h1>Concierge demo</h1>
      <p>Open the app beside this page, sign in as Ana, and press the buttons to see what a resident sees.</p>
      <a id="app" class="button" href="/app/" target="_blank">Open the app</a>
      <p id="offline" role="alert"></p>
    </header>

    <main>
      <section aria-labelledby="accounts-title">
        <h2 id="accounts-title">Sample accounts</h2>
        <ul id="accounts" class="card rows"></ul>
      </section>

      <section aria-labelledby="messages-title">
        <h2 id="messages-title">Messages sent <span id="message-count" class="detail"></span></h2>
        <p id="no-messages" class="card detail">
          None yet. Ask the app for a sign-in code, and it appears here. No e-mail or SMS leaves this machine.
        </p>
        <div role="log" aria-labelledby="messages-title" tabindex="0" hidden>
          <ul id="messages" class="card rows"></ul>
        </div>
      </section>

      <section aria-labelledby="actions-title" class="actions">
        <h2 id="actions-title">Play the gate and the staff</h2>
        <div class="card amber" role="group" aria-labelledby="remote-title">
          <h3 id="remote-title">Ana's gate remotes</h3>
          <button data-action="batteryLow">The battery runs low</button>
          <button data-action="batteryReplaced">The battery is replaced</button>
          <button data-action="serialLosesZeros">A serial loses its zeros</button>
          <button data-action="remoteLost">A lost remote is retired</button>
          <button data-action="remoteReportsOften">A remote reports every minute</button>
          <div role="status"></div>
        </div>
        <div class="card blue" role="group" aria-labelledby="visitors-title">
          <h3 id="visitors-title">Ana's visitors</h3>
          <button data-action="visitorArrives">A visitor arrives</button>
          <button data-action="visitorLeaves">A visitor leaves</button>
          <div role="status"></div>
        </div>
        <div class="card amber" role="group" aria-labelledby="packages-title">
          <h3 id="packages-title">Ana's packages</h3>
          <button data-action="packageArrives">A package comes</button>
          <div role="status"></div>
        </div>
        <div class="card" role="group" aria-labelledby="panic-title">
          <h3 id="panic-title">A panic alarm, raised in the app</h3>
          <button data-action="panicAnswered">An operator answers</button>
          <button data-action="panicClosed">The operator closes it</button>
          <div role="status"></div>
        </div>
        <div class="card amber" role="group" aria-labelledby="closed-title">
          <h3 id="closed-title">Battery messages, with the app closed</h3>
          <p class="detail">Each plays in a building of its own, and skips the 30 minutes' wait.</p>
          <button data-action="levelWavers">19%, then 21%</button>
          <button data-action="sharedPhone">Three share a phone</button>
          <button data-action="onlyLandline">Only a landline</button>
          <button data-action="faultyReceiver">A faulty receiver</button>
          <button data-action="oldBackup">An old backup</button>
          <button data-action="mailRefused">An e-mail is refused</button>
          <button data-action="mailSlow">The mail server is slow</button>
          <button data-action="mailHangs">The mail server hangs</button>
          <div role="status"></div>
        </div>
        <p class="detail">Each button calls the provider API. <a href="/docs">Read its reference</a>.</p>
      </section>
    </main>
  </body>
</html>
