<header id="demo-bar">
  <p><strong>Demo.</strong> Speech, purchases, photos, camera and sound are stand-ins.</p>
  <button id="demo-open">Demo controls</button>
</header>
<dialog id="demo-controls" aria-labelledby="demo-title">
  <form method="dialog">
    <header>
      <h1 id="demo-title">Demo controls</h1>
      <button>Done</button>
    </header>
    <p>None of this is part of the app. Nothing is charged, and your own photos are never touched.</p>
    <label for="demo-camera">Camera</label>
    <select id="demo-camera" name="camera">
      <option value="sample">Sees three pages, or a QR code</option>
      <option value="real">This computer’s camera and files</option>
      <option value="denied">Denied</option>
    </select>
    <label for="demo-microphone">Microphone</label>
    <select id="demo-microphone" name="microphone">
      <option value="sample">Hears a tune</option>
      <option value="real">This computer’s microphone</option>
      <option value="denied">Denied</option>
    </select>
    <label for="demo-speech">Speech recognition</label>
    <select id="demo-speech" name="speech">
      <option value="">Gives a fixed text</option>
      <option value="unavailable">Not available</option>
    </select>
    <label for="demo-photos">Photo access</label>
    <select id="demo-photos" name="photoAccess">
      <option value="all">All photos</option>
      <option value="limited">Limited</option>
      <option value="none">Denied</option>
    </select>
    <label for="demo-store">Store</label>
    <select id="demo-store" name="store">
      <option value="success">Online</option>
      <option value="offline">Offline</option>
      <option value="cancelled">Online, and purchases are cancelled</option>
    </select>
    <label for="demo-plan">Subscription on this account, from any device</label>
    <select id="demo-plan" name="plan">
      <option value="none">None</option>
      <option value="weekly">Weekly</option>
      <option value="yearly">Yearly</option>
    </select>
    <a href="/demo/Lease.pdf" download>Download a scanned PDF of 5 MB</a>
    <button id="demo-copy" type="button">Copy 1,001 characters</button>
    <h2>What is stored</h2>
    <div id="demo-stored"></div>
    <button id="demo-erase" type="button">Start afresh</button>
  </form>
</dialog>
