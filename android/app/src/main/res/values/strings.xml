<resources>
    <string name="app_name">Vai Rolar</string>
</resources>
