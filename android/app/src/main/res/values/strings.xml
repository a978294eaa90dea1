<resources>
  <string name="app_name">Millrace</string>
</resources>