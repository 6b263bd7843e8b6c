<resources>
    <string name="app_name">VaiRolar</string>
</resources>
