<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-in · Family SOS Alert</title>
    <link rel="icon" href="/stand-in/icon.svg" />
    <link rel="stylesheet" href="/stand-in/page.css" />
    <script type="module" src="/stand-in/page/main.js"></script>
  </head>
  <body>
    <header>
      <div class="brand">
        <img src="/stand-in/icon.svg" alt="" width="40" height="40" />
        <div>
          <h1>Family SOS Alert stand-in</h1>
          <p>The real server, with a pretend watch. Nothing is really sent.</p>
        </div>
      </div>
      <div class="time" role="group" aria-label="The stand-in's clock">
        <p><strong id="time"></strong><span id="date"></span></p>
        <button data-skip="30">Skip 30 s</button>
        <button data-skip="120" class="main">Skip 2 minutes</button>
        <button data-skip="900">Skip 15 min</button>
        <button data-skip="86400">Skip a day</button>
      </div>
    </header>
    <p id="unreachable" class="banner" role="alert" hidden>
      The stand-in is not answering. Start it again with <code>npm start</code>.
    </p>

    <main>
      <div class="controls">
        <section aria-labelledby="watch-title">
          <h2 id="watch-title">The watch</h2>
          <p id="no-watch" class="card empty">
            No pretend watch yet. Set up the sample family, or make a new watch below.
          </p>
          <div id="watch" class="card" hidden>
            <div class="wrist">
              <button id="sos" aria-label="Press SOS">SOS</button>
              <div>
                <h3 id="watch-name"></h3>
                <p id="watch-chips" class="chips"></p>
                <p id="watch-notices" class="note"></p>
              </div>
            </div>
            <div class="buttons">
              <button data-fall="soft">Soft fall</button>
              <button data-fall="medium">Medium fall</button>
              <button data-fall="hard">Hard fall</button>
              <button id="walk">Walk 40 m</button>
            </div>
            <div class="fields">
              <label>
                Connection
                <select data-setting="connection">
                  <option value="connected">Connected</option>
                  <option value="disconnected">Disconnected</option>
                  <option value="silent">Silent, socket open</option>
                  <option value="off">Switched off</option>
                </select>
              </label>
              <label>
                Acknowledges commands
                <select data-setting="acks">
                  <option value="prompt">At once</option>
                  <option value="delay">After a delay</option>
                  <option value="repeat">Twice</option>
                  <option value="drop">Never, but obeys</option>
                  <option value="ignore">Never, and ignores</option>
                </select>
              </label>
              <label>
                Its clock
                <select data-setting="clock">
                  <option value="right">Right</option>
                  <option value="90_s_fast">90 s fast</option>
                  <option value="2_h_fast">2 h fast</option>
                  <option value="5_h_slow">5 h slow</option>
                  <option value="reset">Reset to 2020</option>
                  <option value="stuck">Stands still</option>
                </select>
              </label>
              <label>
                Sends
                <select data-setting="positions">
                  <option value="regularly">Positions every 5 min</option>
                  <option value="when_asked">Heartbeats only</option>
                </select>
              </label>
            </div>
            <details>
              <summary>Battery, firmware and commands heard</summary>
              <div class="fields">
                <label>
                  Battery
                  <input data-setting="batteryPct" type="range" min="0" max="100" />
                </label>
                <label>
                  Satellite fix
                  <select data-setting="fix">
                    <option value="true">Outdoors, with a fix</option>
                    <option value="false">Indoors, with none</option>
                  </select>
                </label>
                <label>
                  Also hears
                  <select data-setting="hears">
                    <option value="wifi">Wifi and a mast</option>
                    <option value="cell">Only a mast</option>
                    <option value="nothing">Nothing</option>
                  </select>
                </label>
                <label>
                  Room in the phone book
                  <select data-setting="bookSlots">
                    <option value="30">30 entries</option>
                    <option value="15">15 entries</option>
                    <option value="2">2 entries</option>
                  </select>
                </label>
                <label>
                  Fall sensor
                  <select data-setting="scale">
                    <option value="6">6 levels</option>
                    <option value="8">8 levels</option>
                  </select>
                </label>
                <label>
                  Shape of an ack
                  <select data-setting="ackShape">
                    <option value="word">Word alone</option>
                    <option value="value">Word and value</option>
                    <option value="echo">Whole command</option>
                  </select>
                </label>
                <label>
                  A fall level (LSSET)
                  <select data-setting="acksLsset">
                    <option value="true">Is acknowledged</option>
                    <option value="false">Is obeyed, with no ack</option>
                  </select>
                </label>
                <label>
                  Second fall switch (FON)
                  <select data-setting="needsFon">
                    <option value="false">Has none</option>
                    <option value="true">Needs it to report a fall</option>
                  </select>
                </label>
                <label>
                  Delay of a late ack
                  <select data-setting="ackDelayMs">
                    <option value="3000">3 s</option>
                    <option value="10000">10 s</option>
                    <option value="45000">45 s</option>
                    <option value="120000">2 min</option>
                  </select>
                </label>
                <label>
                  Takes commands with
                  <select data-setting="commandPrefix">
                    <option value="both">Either prefix</option>
                    <option value="3G">3G only</option>
                    <option value="SG">SG only</option>
                  </select>
                </label>
                <label>
                  Erases an entry by
                  <select data-setting="knowsDphbx">
                    <option value="true">DPHBX</option>
                    <option value="false">A blank PHBX only</option>
                  </select>
                </label>
                <label>
                  After an alarm
                  <select data-setting="hangsUpAfterAlarm">
                    <option value="false">Stays connected</option>
                    <option value="true">Hangs up for 20 s</option>
                  </select>
                </label>
                <button id="reset">Reset the watch</button>
              </div>
              <ul id="commands" class="rows" aria-label="Commands heard" tabindex="0"></ul>
            </details>
          </div>
        </section>

        <section aria-labelledby="contacts-title">
          <h2 id="contacts-title">Texts and calls</h2>
          <ul id="contacts" class="card rows" tabindex="0"></ul>
        </section>

        <section aria-labelledby="book-title">
          <h2 id="book-title">The watch's phone book</h2>
          <ul id="phone-book" class="card rows" tabindex="0"></ul>
        </section>

        <section aria-labelledby="pushes-title">
          <h2 id="pushes-title">Pushes to the family</h2>
          <ul id="pushes" class="card rows" tabindex="0"></ul>
        </section>

        <section aria-labelledby="inbox-title">
          <h2 id="inbox-title">Inbox</h2>
          <ul id="inbox" class="card rows" tabindex="0"></ul>
        </section>

        <section aria-labelledby="faults-title">
          <h2 id="faults-title">Faults</h2>
          <div id="faults" class="card fields"></div>
        </section>

        <section aria-labelledby="more-title">
          <h2 id="more-title">More watches</h2>
          <div class="card">
            <p class="note">Make a watch, then pair it in the app with its IMEI and code.</p>
            <div class="fields">
              <label
                >Watch to control
                <select id="chosen-watch"></select
              ></label>
              <button id="new-watch">Make a new watch</button>
            </div>
            <ul id="labels" class="rows"></ul>
          </div>
        </section>
      </div>

      <div class="family">
        <section id="welcome" class="card welcome" hidden>
          <h2>Start with a sample family</h2>
          <p>
            Margaret wears the watch. Anna and Ben have the app. Ruth and David are her emergency
            contacts.
          </p>
          <ol>
            <li>Press SOS, and tap “I'm on it” on one of the phones. Then resolve it.</li>
            <li>
              Close both apps and press SOS. Both phones ring. Press 1 on one, then open an app.
            </li>
            <li>Press SOS again and skip 2 minutes. The contacts are texted, then called.</li>
            <li>Disconnect the watch and change the fall sensitivity. It stays pending.</li>
          </ol>
          <button class="main" data-family>Set up the sample family</button>
        </section>
        <section id="previews" aria-label="The family's phones" hidden>
          <div id="phones" class="phones"></div>
          <button class="quiet" data-family>Sign Anna and Ben in again</button>
        </section>
      </div>
    </main>
    <p id="toast" role="status"></p>
  </body>
</html>
