<resources>
    <string name="app_name">Vencejo</string>
</resources>
