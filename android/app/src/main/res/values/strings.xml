<resources>
    <string name="app_name">Zeemplan</string>
</resources>
