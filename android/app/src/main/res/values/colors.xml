<resources>
    <color name="bootsplash_background">#0a6f6b</color>
</resources>
