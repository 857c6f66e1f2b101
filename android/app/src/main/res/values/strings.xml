<resources>
    <string name="app_name">Witherline</string>
</resources>
