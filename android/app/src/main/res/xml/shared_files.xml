<!-- view-shot saves to whichever cache has more room, and the share library serves only the internal one. -->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external-cache" path="." />
</paths>
