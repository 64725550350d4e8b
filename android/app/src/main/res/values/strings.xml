<resources>
    <string name="app_name">Cashvane</string>
</resources>
